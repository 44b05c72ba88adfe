import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Defect } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ResolveDefectSheet } from './ResolveDefectSheet';

type Props = { defect: Defect; linksToReport?: boolean };

/** A manager's controls in a `DefectCard`. */
export function DefectActions({ defect, linksToReport }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isResolving, setIsResolving] = useState(false);
  const { dvirId } = defect;
  return (
    <Row gap="sm" align="stretch">
      {linksToReport && dvirId && (
        <Button
          fill
          size="compact"
          variant="secondary"
          label={t('inspections.defects.viewReport')}
          onPress={() => navigation.navigate('InspectionDetail', { dvirId })}
        />
      )}
      {!defect.resolution && (
        <Button
          fill
          size="compact"
          label={t('inspections.defects.resolve')}
          accessibilityLabel={t('inspections.defects.resolveItem', {
            item: t(`inspections.items.${defect.code}`),
          })}
          onPress={() => setIsResolving(true)}
        />
      )}
      {isResolving && <ResolveDefectSheet defect={defect} onClose={() => setIsResolving(false)} />}
    </Row>
  );
}
