import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MatchView, type Visibility, visibilitySchema } from '../../../models/matches';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { ListGroup, ListRow, OptionSheet } from '../common';
import type { IconName } from '../common/Icon';

const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-closed-outline',
  followers: 'people-outline',
  public: 'earth-outline',
};

interface MatchDetailRowsProps {
  match: MatchView;
}

export function MatchDetailRows({ match }: MatchDetailRowsProps) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const { updateDetails } = useMatchActions();
  const [isPickingVisibility, setIsPickingVisibility] = useState(false);
  const isGuest = match.ownerId === null;
  const openEditor = () => navigation.navigate('EditMatch', { matchId: match.id });
  const visibilityOptions = visibilitySchema.options.map((value) => ({
    value,
    label: t(`visibility.${value}`),
    subtitle: t(`visibility.description.${value}`),
    icon: VISIBILITY_ICONS[value],
  }));

  return (
    <>
      <ListGroup
        title={t('detail.details')}
        footnote={isGuest ? t('detail.guestFootnote') : undefined}
      >
        <ListRow
          icon="shirt-outline"
          title={t('fields.opponent')}
          value={match.opponent}
          onPress={openEditor}
        />
        <ListRow
          icon="location-outline"
          title={t('fields.venue')}
          value={match.venueText ?? t('detail.add')}
          onPress={openEditor}
        />
        {!isGuest && (
          <ListRow
            icon={VISIBILITY_ICONS[match.visibility]}
            title={t('visibility.title')}
            value={t(`visibility.${match.visibility}`)}
            onPress={() => setIsPickingVisibility(true)}
          />
        )}
      </ListGroup>
      <OptionSheet
        isVisible={isPickingVisibility}
        title={t('visibility.title')}
        options={visibilityOptions}
        value={match.visibility}
        onChange={(visibility) => updateDetails(match.id, { visibility })}
        onClose={() => setIsPickingVisibility(false)}
      />
    </>
  );
}
