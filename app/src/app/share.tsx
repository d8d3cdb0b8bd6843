export { ShareLinkScreen as default } from '../features/wordlists/share/ShareLinkScreen';
