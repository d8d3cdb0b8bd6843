export { ImportReportScreen as default } from '../../features/import/ImportReportScreen';
