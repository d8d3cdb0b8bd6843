export { TextScreen as default } from '../../../features/wordlists/text/TextScreen';
