import type { ReactNode } from 'react';

import { Button } from '../button';
import { Icon } from '../icon';
import { Star } from '../icons';
import { HStack, layoutStyles } from '../layout';
import { Touchable } from '../touchable';
import { useUiTexts } from '../ui-texts';
import { FieldFrame } from './field-frame';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingInputProps {
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
}

export function RatingInput({ label, value, onChange }: RatingInputProps): ReactNode {
  const texts = useUiTexts();
  return (
    <FieldFrame label={label}>
      <HStack gap="sm" style={layoutStyles.wrap}>
        <HStack role="radiogroup" aria-label={label}>
          {RATINGS.map((rating) => {
            const isFilled = rating <= (value ?? 0);
            return (
              <Touchable
                key={rating}
                role="radio"
                aria-label={texts.formatStarCount(rating)}
                aria-checked={rating === value}
                onPress={() => onChange(rating)}
              >
                <Icon
                  source={Star}
                  size={32}
                  color={isFilled ? 'primary' : 'inputBorder'}
                  isFilled={isFilled}
                />
              </Touchable>
            );
          })}
        </HStack>
        {value !== null && (
          <Button
            variant="text"
            label={texts.clear}
            accessibilityLabel={texts.formatClearField(label)}
            onPress={() => onChange(null)}
          />
        )}
      </HStack>
    </FieldFrame>
  );
}
