export { AddDocumentsScreen as default } from '../../../../features/documents/add-documents-screen';
