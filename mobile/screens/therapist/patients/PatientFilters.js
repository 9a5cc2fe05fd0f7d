import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebouncedCallback} from 'use-debounce';

import Chip from '../../../components/Chip';
import ChipScroller from '../../../components/ChipScroller';
import SearchField, {
  SEARCH_DEBOUNCE_MS,
} from '../../../components/fields/SearchField';
import {Column} from '../../../components/layout';
import {PATIENT_FILTERS, usePatientCounts} from '../../../src/hooks/patients';

/** Holds the typed text itself, so that a keystroke does not render the list. */
const PatientFilters = ({filter, onFilterChange, onSearchChange}) => {
  const {t} = useTranslation();
  const {data: counts} = usePatientCounts();
  const [typedText, setTypedText] = useState('');
  const submitSearch = useDebouncedCallback(onSearchChange, SEARCH_DEBOUNCE_MS);

  const changeText = text => {
    setTypedText(text);
    submitSearch(text.trim());
  };

  return (
    <Column gap={8}>
      <SearchField
        label={t('patients.search')}
        value={typedText}
        onChange={changeText}
      />
      <ChipScroller label={t('patients.filters.label')}>
        {PATIENT_FILTERS.map(name => (
          <Chip
            key={name}
            label={`${t(`patients.filters.${name}`)} ${counts?.[name] ?? ''}`.trim()}
            isSelected={name === filter}
            onPress={() => onFilterChange(name)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
};

export default PatientFilters;
