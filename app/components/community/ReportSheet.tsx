import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  reportInputSchema,
  type ReportSubject,
} from '../../../models/community';
import { useConfirmDiscard } from '../../hooks/common/useConfirmDiscard';
import { useToast } from '../../hooks/common/useToast';
import { useSubmitReport } from '../../hooks/community/useSubmitReport';
import { Button, ErrorBanner, FormField, Icon, ListGroup, ListRow, Sheet, Text } from '../common';

interface ReportSheetProps {
  /** The sheet is open while this is not null. */
  subject: ReportSubject | null;
  onClose(): void;
}

export function ReportSheet({ subject, onClose }: ReportSheetProps) {
  return subject && <ReportForm subject={subject} onClose={onClose} />;
}

function ReportForm({ subject, onClose }: ReportSheetProps & { subject: ReportSubject }) {
  const { t } = useTranslation('community');
  const confirmDiscard = useConfirmDiscard();
  const { showMessage } = useToast();
  const report = useSubmitReport(subject);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { details: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });

  const sendReport = handleSubmit((input) =>
    report.mutate(input, {
      onSuccess() {
        onClose();
        showMessage(t('report.done'));
      },
    }),
  );

  async function closeAfterAsking() {
    if (getValues('details').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t(`report.title.${subject.kind}`)}
      onClose={closeAfterAsking}
      footer={
        <>
          <ErrorBanner error={report.error} />
          <Button
            label={t('report.send')}
            disabled={!reasonField.value}
            isLoading={report.isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <Text color="textMuted">{t('report.message')}</Text>
      <View role="radiogroup" aria-label={t('report.reason')}>
        <ListGroup>
          {REPORT_REASONS.map((reason) => {
            const isSelected = reason === reasonField.value;
            return (
              <ListRow
                key={reason}
                role="radio"
                aria-checked={isSelected}
                title={t(`report.reasons.${reason}`)}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'accentText' : 'textMuted'}
                  />
                }
                onPress={() => reasonField.onChange(reason)}
              />
            );
          })}
        </ListGroup>
      </View>
      <FormField
        control={control}
        name="details"
        label={t('report.details')}
        invalidMessage={t('tooLong', { max: MAX_REPORT_DETAILS_LENGTH })}
        multiline
      />
    </Sheet>
  );
}
