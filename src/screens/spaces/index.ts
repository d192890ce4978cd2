export { SpacesScreen } from './spaces-screen';
