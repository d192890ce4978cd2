export { confirmEndFocus, describeFocus } from './end-focus';
