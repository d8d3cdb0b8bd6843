export { CatalogueScreen as default } from '../../../features/wordlists/catalogue/CatalogueScreen';
