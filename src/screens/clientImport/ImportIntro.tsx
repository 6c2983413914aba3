import { useTranslation } from 'react-i18next';

import {
  AppText,
  ListCard,
  ListRow,
  SectionHeader,
  SheetIntro,
  type IconName,
} from '../../components';

const SOURCE_ICONS = {
  spreadsheet: 'table',
  contacts: 'card-account-phone-outline',
  apps: 'apps',
} satisfies Record<string, IconName>;

const SOURCES = Object.keys(SOURCE_ICONS) as (keyof typeof SOURCE_ICONS)[];

export const ImportIntro = () => {
  const { t } = useTranslation();
  return (
    <>
      <SheetIntro
        icon="account-multiple-plus-outline"
        title={t('clientImport.intro.title')}
        message={t('clientImport.intro.message')}
      />
      <SectionHeader title={t('clientImport.intro.sources')} />
      <ListCard>
        {SOURCES.map(source => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`clientImport.intro.${source}.title`)}
            subtitle={t(`clientImport.intro.${source}.hint`)}
          />
        ))}
      </ListCard>
      <AppText variant="detail" color="textSecondary" align="center">
        {t('clientImport.intro.limits')}
      </AppText>
    </>
  );
};
