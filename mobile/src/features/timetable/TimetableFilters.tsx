import type { Session } from '@gym/contract/sessions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { formatFullName } from '../../format';
import { Chip, ChipRow } from '../../ui/Chip';
import { useChooseOption } from '../../ui/optionSheet';

/** An empty id matches everything. */
export interface Filters {
  classTypeId: string;
  trainerId: string;
}

export const NO_FILTERS: Filters = { classTypeId: '', trainerId: '' };

export function matchesFilters({ classType, trainer }: Session, { classTypeId, trainerId }: Filters): boolean {
  return (classTypeId === '' || classTypeId === classType.id) && (trainerId === '' || trainerId === trainer.id);
}

function getDistinctOptions(options: { value: string; title: string }[]): { value: string; title: string }[] {
  return [...new Map(options.map((option) => [option.value, option])).values()].sort((a, b) =>
    a.title.localeCompare(b.title),
  );
}

interface TimetableFiltersProps {
  sessions: Session[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function TimetableFilters({ sessions, filters, onChange }: TimetableFiltersProps): ReactNode {
  const chooseOption = useChooseOption();
  const classTypes = getDistinctOptions(
    sessions.map(({ classType }) => ({ value: classType.id, title: classType.name })),
  );
  const trainers = getDistinctOptions(
    sessions.map(({ trainer }) => ({ value: trainer.id, title: formatFullName(trainer) })),
  );
  const trainerName = trainers.find((trainer) => trainer.value === filters.trainerId)?.title;

  async function chooseTrainer(): Promise<void> {
    const trainerId = await chooseOption({
      title: 'Trainer',
      options: [{ value: '', title: 'All trainers' }, ...trainers],
      selectedValue: filters.trainerId,
    });
    if (trainerId !== null) {
      onChange({ ...filters, trainerId });
    }
  }

  return (
    <ChipRow>
      <Chip
        title={trainerName ?? 'Trainer'}
        label={`Filter by trainer: ${trainerName ?? 'all'}`}
        trailingIcon={ChevronDown}
        isSelected={trainerName !== undefined}
        onPress={chooseTrainer}
      />
      {[{ value: '', title: 'All' }, ...classTypes].map(({ value, title }) => (
        <Chip
          key={value}
          title={title}
          label={`Show ${title}`}
          isSelected={value === filters.classTypeId}
          onPress={() => onChange({ ...filters, classTypeId: value })}
        />
      ))}
    </ChipRow>
  );
}
