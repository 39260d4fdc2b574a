import { memo, type ReactElement } from 'react';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useDetailSeparator } from '../../components/useDetailSeparator';
import { describeDate } from '../../helpers/dates/describeDate';
import { getLocalDate } from '../../helpers/dates/localDates';
import { formatResult } from '../../helpers/numbers/formatResult';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { deleteCoachSession } from '../../store/coachSessionsSlice';
import type { CoachSession } from '../../types/learnerData';
import { DeleteButton } from './DeleteButton';

type Props = { session: CoachSession };

export const WorkingRow = memo(function WorkingRow({ session }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const separator = useDetailSeparator();
  const decimalPlaces = useAppSelector(state => state.settings.displayDp);
  const { id, label, result, savedAt, ...setup } = session;
  const { shortName, icon, colour } = COACH_APPEARANCE[setup.coach];
  const date = describeDate(getLocalDate(savedAt), today);
  const details = [
    shortName,
    result && `${formatResult(result.value, decimalPlaces)}\u00A0${result.unit}`.trim(),
  ];
  return (
    <ListRow
      title={label}
      subtitle={`${date}${separator}${details.filter(Boolean).join(' · ')}`}
      leading={<IconTile icon={icon} colour={colour} />}
      trailing={
        <DeleteButton
          entryName={label}
          title="Delete this working?"
          message={`“${label}” will be removed for good.`}
          onDelete={() => dispatch(deleteCoachSession(id))}
        />
      }
      onPress={() => navigation.navigate('Coach', { coach: setup.coach, setup })}
    />
  );
});
