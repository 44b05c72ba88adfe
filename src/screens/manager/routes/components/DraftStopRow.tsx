import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StopRequest } from '../../../../api/generated/endpoints';
import { IconButton } from '../../../../components/IconButton';
import { Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { StopMarker } from '../../../../components/routes/StopMarker';
import { Touchable } from '../../../../components/Touchable';

type Props = {
  stop: StopRequest;
  index: number;
  stopCount: number;
  onEdit(): void;
  onMove(toIndex: number): void;
};

export function DraftStopRow({ stop, index, stopCount, onEdit, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const { name } = stop;
  return (
    <Row gap="none">
      <Touchable
        accessibilityLabel={t('routes.builder.editStop', { sequence: index + 1, name })}
        onPress={() => onEdit()}
        style={styles.fill}
      >
        <ListRow
          leading={<StopMarker sequence={index + 1} isNext={index === 0} />}
          title={name}
          subtitle={t('routes.dwell', { minutes: stop.dwellMinutes })}
        />
      </Touchable>
      <IconButton
        variant="plain"
        icon="arrow-up"
        accessibilityLabel={t('routes.builder.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        accessibilityLabel={t('routes.builder.moveDown', { name })}
        isDisabled={index === stopCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
