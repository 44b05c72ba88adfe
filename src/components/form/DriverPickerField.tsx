import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery, type User } from '../../api/generated/endpoints';
import { matchesSearch } from '../../domain/text';
import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceList';
import { Column } from '../Layout';
import { QueryView } from '../QueryView';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';
import { Field, type FieldProps } from './Field';
import { SelectBox } from './SelectField';

/** A larger fleet gets a search field, and shows this many matches. */
const VISIBLE_DRIVER_COUNT = 20;

type Props = FieldProps & {
  driverIds: string[];
  onChange(driverIds: string[]): void;
  isMultiple?: boolean;
  includesFormerDrivers?: boolean;
};

function DriverChoices({
  drivers,
  driverIds,
  onChange,
  isMultiple,
  onClose,
}: Props & { drivers: User[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  if (drivers.length === 0) {
    return <EmptyState icon="people-outline" title={t('common.drivers.none')} />;
  }
  const areAllSelected = driverIds.length === drivers.length;
  const toggleDriver = (id: string): void => {
    if (isMultiple) {
      onChange(
        driverIds.includes(id) ? driverIds.filter(other => other !== id) : [...driverIds, id],
      );
    } else {
      onChange([id]);
      onClose();
    }
  };
  return (
    <>
      {drivers.length > VISIBLE_DRIVER_COUNT && (
        <SearchField label={t('common.drivers.search')} value={search} onChange={setSearch} />
      )}
      <Column gap="none">
        {isMultiple && (
          <ChoiceRow
            role="checkbox"
            label={t('common.drivers.all')}
            isSelected={areAllSelected}
            onPress={() => onChange(areAllSelected ? [] : drivers.map(({ id }) => id))}
          />
        )}
        {drivers
          .filter(driver => matchesSearch(search, driver.displayName))
          .slice(0, VISIBLE_DRIVER_COUNT)
          .map(({ id, displayName, active }) => (
            <ChoiceRow
              key={id}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={displayName}
              description={active ? undefined : t('common.drivers.former')}
              isSelected={driverIds.includes(id)}
              onPress={() => toggleDriver(id)}
            />
          ))}
      </Column>
      {isMultiple && <Button label={t('common.done')} onPress={onClose} />}
    </>
  );
}

/** Lets a manager choose one of the fleet's drivers, or several. */
export function DriverPickerField(props: Props): ReactNode {
  const { label, hint, errorText, driverIds, includesFormerDrivers } = props;
  const { t } = useTranslation();
  const query = useListUsersQuery();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const drivers = (query.data ?? []).filter(
    user => user.role === 'driver' && (user.active || includesFormerDrivers),
  );
  const valueLabel =
    driverIds.length > 1
      ? t('common.drivers.count', { count: driverIds.length })
      : query.data?.find(({ id }) => id === driverIds[0])?.displayName;
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <SelectBox
        label={label}
        valueLabel={valueLabel}
        isInvalid={errorText !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <QueryView query={query}>
            {() => <DriverChoices {...props} drivers={drivers} onClose={closeSheet} />}
          </QueryView>
        </Sheet>
      )}
    </Field>
  );
}
