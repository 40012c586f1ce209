import { useTranslation } from 'react-i18next';
import { useVoiceSetting } from '../../hooks/scoring/useVoiceSetting';
import { SwitchRow } from '../common';

export function VoiceSettingsRow() {
  const { t } = useTranslation('scoring');
  const { isVoiceEnabled, setVoiceEnabled } = useVoiceSetting();
  return (
    <SwitchRow
      icon="volume-high-outline"
      title={t('voice.title')}
      subtitle={t('voice.hint')}
      value={isVoiceEnabled}
      onChange={setVoiceEnabled}
    />
  );
}
