export { SearchScreen as default } from '../features/cardList/SearchScreen';
