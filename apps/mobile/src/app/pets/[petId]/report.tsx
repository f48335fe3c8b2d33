export { ReportPreviewScreen as default } from '../../../features/reports/report-preview-screen';
