import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import AboutSection from '../../components/settings/AboutSection';
import AccountLanguageSheet from '../../components/settings/AccountLanguageSheet';
import DeleteAccountSheet from '../../components/settings/DeleteAccountSheet';
import NotificationSection from '../../components/settings/NotificationSection';
import PasswordSheet from '../../components/settings/PasswordSheet';
import ProfileSheet from '../../components/settings/ProfileSheet';
import SignOutSheet from '../../components/settings/SignOutSheet';
import { COLORS } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { formatPhone, joinParts } from '../../utils/formatters';
import {
  getLanguageName,
  getNativeLanguageName,
} from '../../utils/languageNames';

const SHEETS = {
  profile: ProfileSheet,
  language: AccountLanguageSheet,
  password: PasswordSheet,
  signOut: SignOutSheet,
  deleteAccount: DeleteAccountSheet,
};

const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const [sheetName, setSheetName] = useState(null);
  const Sheet = SHEETS[sheetName];

  return (
    <Screen title={t('common:tabs.settings')} subtitle={user.email}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="account-outline"
            title={t('profile.title')}
            subtitle={joinParts(
              user.displayName,
              user.phone && formatPhone(user.phone),
            )}
            onPress={() => setSheetName('profile')}
          />
          <ListRow
            requiresNetwork
            icon="translate"
            title={t('common:language.label')}
            subtitle={getNativeLanguageName(user.language)}
            onPress={() => setSheetName('language')}
          >
            {user.role === 'manager' && (
              <AppText variant="caption" color={COLORS.textSecondary}>
                {t('language.managerHint', {
                  language: getLanguageName(user.readingLanguage),
                })}
              </AppText>
            )}
          </ListRow>
          <ListRow
            requiresNetwork
            icon="lock-outline"
            title={t('password.title')}
            onPress={() => setSheetName('password')}
          />
        </RowGroup>
        <NotificationSection />
        <AboutSection organisation={user.organisation} />
        <RowGroup>
          <ListRow
            icon="logout"
            tone="neutral"
            title={t('signOut.action')}
            onPress={() => setSheetName('signOut')}
          />
          <ListRow
            isDestructive
            requiresNetwork
            icon="account-remove-outline"
            title={t('deleteAccount.action')}
            onPress={() => setSheetName('deleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
      {Sheet && <Sheet user={user} onClose={() => setSheetName(null)} />}
    </Screen>
  );
};

export default SettingsScreen;
