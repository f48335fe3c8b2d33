import type { Photo } from '@pet-records/domain/tables/tables';
import { router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { Gallery } from '../../ui/gallery/gallery';
import { BackHeader, Screen } from '../../ui/screen';
import { ThemeProvider } from '../../ui/theme';
import { PhotoSlide } from './photo-slide';
import { ViewerFooter } from './viewer-footer';
import { ViewerHeader } from './viewer-header';

/** From iOS 26, a swipe to the previous photo would otherwise also leave the screen. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Without a photo, leaves the viewer. */
function showPhoto(photo: Photo | undefined): void {
  if (photo) router.setParams({ recordId: photo.id });
  else goBack();
}

export function PhotoViewerScreen(): ReactNode {
  const { petId, recordId } = useLocalSearchParams<{ petId: string; recordId: string }>();
  const { formatMessage } = useFormatter();
  const isFocused = useIsFocused();
  const pet = useRoutePet();
  const photos = useAppSelector((state) => selectRecordsNewestFirst(state, 'photos', petId));

  // If the route's photo is deleted while it is shown, the photo now at its index replaces it.
  const routeIndex = photos.findIndex(({ id }) => id === recordId);
  const [lastRouteIndex, setLastRouteIndex] = useState(routeIndex);
  if (routeIndex !== -1 && routeIndex !== lastRouteIndex) setLastRouteIndex(routeIndex);
  if (!pet || lastRouteIndex === -1) return <NotFoundScreen />;
  const index = Math.min(lastRouteIndex, photos.length - 1);
  const [previousPhoto, photo, nextPhoto] = [photos[index - 1], photos[index], photos[index + 1]];

  return (
    <ThemeProvider themeName="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" />}
      <Screen>
        {photo ? (
          <>
            <ViewerHeader
              title={formatMessage('photos.viewer.position', {
                number: index + 1,
                total: photos.length,
              })}
              pet={pet}
              photo={photo}
              onDeleted={() => showPhoto(nextPhoto ?? previousPhoto)}
            />
            <Gallery
              items={photos}
              index={index}
              onIndexChange={(visibleIndex) =>
                isFocused && showPhoto(photos[visibleIndex] ?? photo)
              }
              renderItem={(item, frame) => <PhotoSlide key={item.id} photo={item} frame={frame} />}
            />
            <ViewerFooter
              photo={photo}
              onPrevious={previousPhoto && (() => showPhoto(previousPhoto))}
              onNext={nextPhoto && (() => showPhoto(nextPhoto))}
            />
          </>
        ) : (
          <BackHeader title={formatMessage('photos.viewer.empty')} onBack={goBack} />
        )}
      </Screen>
    </ThemeProvider>
  );
}
