export { EntryDetailScreen } from './entry-detail-screen';
