import { createMessage } from '@pet-records/domain/messages/message';
import { type ContactLink, listContactLinks } from '@pet-records/domain/pets/contact-links';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useAction } from '../../shared/actions/use-action';
import { useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Globe, Mail, MapPin, Phone } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const ICONS = { phone: Phone, email: Mail, website: Globe, address: MapPin };

const MAP_SEARCH_URL = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

function getUrl({ kind, target }: ContactLink): string {
  return kind === 'address' ? MAP_SEARCH_URL + encodeURIComponent(target) : target;
}

/** One full-size touch target for each phone number and address in `text`. */
export function ContactLinks({ text }: { text: string }): ReactNode {
  const { formatMessage } = useFormatter();
  const action = useAction({
    showsErrorInline: true,
    describeError: () => createMessage('overview.contact.failed'),
  });
  return (
    <>
      {listContactLinks(text).map((link, index) => (
        <Touchable
          key={index}
          onPress={() => action.runAction(() => Linking.openURL(getUrl(link)))}
        >
          <HStack gap="sm">
            <Icon source={ICONS[link.kind]} size={18} color="primary" />
            <Text variant="medium" color="primary" numberOfLines={3} style={layoutStyles.fill}>
              {formatMessage(`overview.contact.${link.kind}`, { text: link.text })}
            </Text>
          </HStack>
        </Touchable>
      ))}
      {action.errorMessage !== undefined && <Banner tone="error" message={action.errorMessage} />}
    </>
  );
}
