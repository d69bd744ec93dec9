import chunk from 'lodash/chunk.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '../../context/theme/theme.js';
import { List } from '../ui/List.js';
import { Section } from '../ui/Section.js';

/**
 * A long list of small cells, as many to a row as fit.
 * @template Cell
 * @param {{ groups: { title?: string, cells: Cell[] }[], cellWidth: number, renderCell: (cell: Cell) => React.ReactNode }
 *   & Omit<import('react-native').FlatListProps<string | Cell[]>, 'data' | 'renderItem'>} props
 */
export function ShapeGrid({ groups, cellWidth, renderCell, ...rest }) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, COLUMN_WIDTH);
  const columns = Math.max(Math.floor((width - 2 * SPACE.md) / cellWidth), 1);
  const rows = groups.flatMap(({ title, cells }) => [
    ...(title && cells.length > 0 ? [title] : []),
    ...chunk(cells, columns),
  ]);
  return (
    <List
      data={rows}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.title}>
            <Section title={item}>{null}</Section>
          </View>
        ) : (
          <View style={styles.row}>
            {item.map((cell, at) => (
              <View key={at} style={[styles.cell, { width: `${100 / columns}%` }]}>
                {renderCell(cell)}
              </View>
            ))}
          </View>
        )
      }
      // A covered screen measures 0, and keeps its columns.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
      windowSize={5}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  row: { flexDirection: 'row', paddingHorizontal: SPACE.md },
  cell: { padding: SPACE.xs / 2 },
});
