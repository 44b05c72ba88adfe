import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

export function ReportShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="shield-outline"
        title={t('report.shortcut')}
        subtitle={t('report.shortcutHint')}
        onPress={() => navigation.navigate('Report')}
      />
    </RowGroup>
  );
}
