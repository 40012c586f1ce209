import { useTranslation } from 'react-i18next';
import type { Court } from '../../../models/courts/court';
import type { ColorName } from '../../config/theme';
import { useSavedCourts } from '../../hooks/courts/useSavedCourts';
import { IconButton } from '../common';

interface SaveCourtButtonProps {
  court: Court;
  background: ColorName | null;
}

export function SaveCourtButton({ court, background }: SaveCourtButtonProps) {
  const { t } = useTranslation('courts');
  const { isCourtSaved, setCourtSaved } = useSavedCourts();
  const isSaved = isCourtSaved(court.id);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'accentText' : 'textMuted'}
      background={background}
      label={t(isSaved ? 'unsave' : 'save', { name: court.name })}
      onPress={() => setCourtSaved(court, !isSaved)}
    />
  );
}
