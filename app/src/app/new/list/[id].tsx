export { ListReviewScreen as default } from '../../../features/wordlists/catalogue/ListReviewScreen';
