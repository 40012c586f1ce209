import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, SegmentedControl } from '../../components/common';
import { OwnMatchList } from '../../components/logbook/OwnMatchList';
import { ReceivedMatchList } from '../../components/logbook/ReceivedMatchList';
import { SyncBanner } from '../../components/matches/SyncBanner';
import { sizes } from '../../config/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { useOpenNewMatch } from '../../hooks/logbook/useOpenNewMatch';

const SOURCES = ['own', 'received'] as const;

export function LogbookScreen() {
  const { t } = useTranslation('logbook');
  const { isSignedIn } = useAccount();
  const openNewMatch = useOpenNewMatch();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('own');
  const options = SOURCES.map((value) => ({ value, label: t(`source.${value}`) }));

  return (
    <Screen
      title={t('title')}
      actions={<IconButton icon="add" label={t('newMatch')} onPress={openNewMatch} />}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <SyncBanner />
        {isSignedIn && (
          <SegmentedControl
            label={t('source.label')}
            options={options}
            value={source}
            onChange={setSource}
          />
        )}
      </View>
      {isSignedIn && source === 'received' ? <ReceivedMatchList /> : <OwnMatchList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: sizes.pageMargin, paddingBottom: 8 },
});
