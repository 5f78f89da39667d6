import { LANGUAGE_NAMES } from '../../locales';
import { LANGUAGES, type Language } from '../../types/settings';
import { OptionList, type OptionListProps } from './OptionList';

export function LanguageOptions(
  props: Omit<OptionListProps<Language>, 'options'>
) {
  return (
    <OptionList
      {...props}
      options={LANGUAGES.map((value) => ({
        value,
        label: LANGUAGE_NAMES[value],
      }))}
    />
  );
}
