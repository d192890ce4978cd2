export { TabDock, TABS } from './tab-dock';
