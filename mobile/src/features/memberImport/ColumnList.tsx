import {
  IMPORT_FIELD_TITLES,
  importFieldSchema,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
} from '@gym/contract/imports';
import type { ReactNode } from 'react';
import { useChooseOption, type Option } from '../../ui/optionSheet';
import { Row, RowList } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const IGNORED_TITLE = 'Not imported';
const FIELD_OPTIONS: Option<ImportField | 'ignored'>[] = [
  ...importFieldSchema.options.map((field) => ({ value: field, title: IMPORT_FIELD_TITLES[field] })),
  { value: 'ignored', title: IGNORED_TITLE },
];

interface ColumnListProps {
  columns: ImportColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

function ColumnRow({
  column,
  columnIndex,
  mapping,
  onChange,
}: Omit<ColumnListProps, 'columns'> & { column: ImportColumn; columnIndex: number }): ReactNode {
  const chooseOption = useChooseOption();
  const title = column.heading || `Column ${columnIndex + 1}`;
  const field = importFieldSchema.options.find((option) => mapping[option] === columnIndex);

  async function chooseField(): Promise<void> {
    const choice = await chooseOption({ title, options: FIELD_OPTIONS, selectedValue: field ?? 'ignored' });
    if (choice) {
      const otherColumns = Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== columnIndex));
      onChange(choice === 'ignored' ? otherColumns : { ...otherColumns, [choice]: columnIndex });
    }
  }

  return (
    <Row
      title={title}
      subtitle={column.example}
      value={field ? IMPORT_FIELD_TITLES[field] : IGNORED_TITLE}
      valueColor={field ? 'success' : 'textSecondary'}
      onPress={chooseField}
    />
  );
}

export function ColumnList({ columns, mapping, onChange }: ColumnListProps): ReactNode {
  return (
    <ScrollBody>
      <Section title="What each column holds">
        <Text color="textSecondary">Tap a column to correct it.</Text>
      </Section>
      <RowList>
        {columns.map((column, columnIndex) =>
          column.heading || column.example ? (
            <ColumnRow
              key={columnIndex}
              column={column}
              columnIndex={columnIndex}
              mapping={mapping}
              onChange={onChange}
            />
          ) : null,
        )}
      </RowList>
    </ScrollBody>
  );
}
