export { TextReviewScreen as default } from '../../../features/wordlists/text/TextReviewScreen';
