import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useSizeAlerts } from '../../hooks/useSizeAlerts';
import { fitLabel } from '../../utils/pairWords';
import { SavedSizeSheet } from '../sizes/SavedSizeSheet';
import { StepFrame, type StepProps } from './StepFrame';

export function SizesStep({ place }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  const sizes = useSizeAlerts().data ?? [];
  const [editing, setEditing] = useState<Partial<SizeAlert>>();

  return (
    <StepFrame
      place={place}
      title={t('onboarding.sizes.title')}
      hint={t('onboarding.sizes.hint')}
      action={{ label: t('onboarding.next'), onPress: place.next }}
    >
      {sizes.length > 0 && (
        <MenuGroup>
          {sizes.map(size => (
            <MenuRow
              key={size.id}
              icon="face"
              label={size.label ?? fitLabel(size)}
              hint={size.label ? fitLabel(size) : undefined}
              onPress={() => setEditing(size)}
            />
          ))}
        </MenuGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t(sizes.length > 0 ? 'onboarding.sizes.addAnother' : 'onboarding.sizes.add')}
        onPress={() => setEditing({})}
      />
      {editing && <SavedSizeSheet start={editing} onClose={() => setEditing(undefined)} />}
    </StepFrame>
  );
}
