import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_POINTS_PER_MATCH, type PointsRule } from '../../../models/leagues';
import { ListGroup } from '../common';
import { ChoiceField } from './ChoiceField';
import { StepperRow } from './StepperRow';

/** The table points of the surrounding `FormProvider`'s form. A win always gives more than a loss. */
export function PointsRuleFields() {
  const { t } = useTranslation('leagues');
  const { control } = useFormContext<PointsRule>();
  const { field: system } = useController({ control, name: 'pointsSystem' });
  const { field: win } = useController({ control, name: 'pointsWin' });
  const { field: loss } = useController({ control, name: 'pointsLoss' });

  return (
    <>
      <ChoiceField
        label={t('create.points')}
        hint={system.value === 'setScore' ? t('pointsRule.setScore') : undefined}
        options={[
          { value: 'winLoss', label: t('create.winLoss') },
          { value: 'setScore', label: '3-2-1-0' },
        ]}
        value={system.value}
        onChange={system.onChange}
      />
      {system.value === 'winLoss' && (
        <ListGroup>
          <StepperRow
            title={t('create.pointsWin')}
            value={win.value}
            min={loss.value + 1}
            max={MAX_POINTS_PER_MATCH}
            onChange={win.onChange}
          />
          <StepperRow
            title={t('create.pointsLoss')}
            value={loss.value}
            min={0}
            max={win.value - 1}
            onChange={loss.onChange}
          />
        </ListGroup>
      )}
    </>
  );
}
