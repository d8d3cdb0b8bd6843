export { IncomingShareScreen as default } from '../features/wordlists/share/IncomingShareScreen';
