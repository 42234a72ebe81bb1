import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';

interface OptionRowProps<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string; icon: IconName }[];
  selected: Value;
  onSelect(value: Value): void;
}

/** A row that shows the selected option and opens a sheet of all of them. */
export function OptionRow<Value extends string>({
  label,
  hint,
  options,
  selected,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === selected);

  function selectOption(value: Value): void {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      {selectedOption && (
        <ListRow
          icon={selectedOption.icon}
          label={label}
          value={selectedOption.label}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <SheetBody>
            {hint !== undefined && <Typography tone="muted">{hint}</Typography>}
            <View role="radiogroup" aria-label={label}>
              {options.map(option => (
                <ListRow
                  key={option.value}
                  role="radio"
                  aria-checked={option === selectedOption}
                  icon={option.icon}
                  label={option.label}
                  trailing={option === selectedOption && <Icon name="check" tone="accentText" />}
                  onPress={() => selectOption(option.value)}
                />
              ))}
            </View>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
