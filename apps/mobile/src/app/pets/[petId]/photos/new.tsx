export { AddPhotosScreen as default } from '../../../../features/photos/add-photos-screen';
