import { useTranslation } from 'react-i18next';
import { FeatureList } from '../../components/account/FeatureList';
import { Button, Card, ErrorBanner, Screen } from '../../components/common';
import { useAccount } from '../../hooks/account/useAccount';
import { useExport } from '../../hooks/account/useExport';
import { useAreMatchesLoaded } from '../../hooks/matches/useAreMatchesLoaded';

export function ExportScreen() {
  const { t } = useTranslation('account');
  const { isSignedIn } = useAccount();
  const areMatchesLoaded = useAreMatchesLoaded();
  const { mutate: exportFile, variables: requestedFormat, isPending, error } = useExport();
  const options = [
    { format: 'csv', icon: 'grid-outline', text: t('export.csvText') },
    {
      format: 'json',
      icon: 'archive-outline',
      text: isSignedIn ? t('export.jsonText') : t('export.jsonGuestText'),
    },
  ] as const;

  return (
    <Screen title={t('export.title')}>
      {options.map(({ format, icon, text }) => (
        <Card key={format}>
          <FeatureList features={[{ icon, title: t(`export.${format}Title`), text }]} />
          <Button
            variant="raised"
            icon="share-outline"
            label={t(`export.${format}Action`)}
            disabled={isPending}
            isLoading={!areMatchesLoaded || (isPending && requestedFormat === format)}
            onPress={() => exportFile(format)}
          />
          {requestedFormat === format && <ErrorBanner error={error} />}
        </Card>
      ))}
    </Screen>
  );
}
