import { useLanguages } from '../../hooks/useAccount';
import LanguageField from '../common/LanguageField';

// Offers the languages that this server's translation engine has.
const EngineLanguageField = ({ form, name, ...fieldProps }) => {
  const { data: languages } = useLanguages();

  return (
    <LanguageField
      languages={languages?.map(({ code }) => code)}
      {...form.bindField(name)}
      {...fieldProps}
    />
  );
};

export default EngineLanguageField;
