import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShapeGrid } from '../../components/lookup/ShapeGrid.js';
import { NAMED_KEY_WIDTH, ShapeKey } from '../../components/lookup/ShapeKey.js';
import { AppText } from '../../components/ui/AppText.js';
import { SearchBox } from '../../components/ui/SearchBox.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { partsNamed, shelvesOf } from '../../core/lookup/parts.js';

/** @import { Part, Shelf } from '../../core/lookup/parts.js' */

const MAX_TAB_SCALE = 1.5;

/** @param {{ shelves: Shelf[], open: number, possible: Set<Part>, onOpen: (index: number) => void }} props */
function ShelfTabs({ shelves, open, possible, onOpen }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Parts by stroke count" style={styles.tabs}>
      {shelves.map(({ label, title, parts }, index) => (
        <Tappable
          key={label}
          role="radio"
          aria-label={title}
          aria-checked={index === open}
          disabled={index !== open && !parts.some((part) => possible.has(part))}
          onPress={() => onOpen(index)}
          style={[styles.tab, index === open && { backgroundColor: colors.sunken }]}
        >
          <AppText
            variant="small"
            color={index === open ? 'primary' : 'muted'}
            maxScale={MAX_TAB_SCALE}
            bold
            centered
          >
            {index === 1 ? title : label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

/**
 * The parts to choose from: a shelf at a time, or those of a name.
 * @param {{ parts: Part[], chosen: Part[], possible: Set<Part>, onToggle: (part: Part) => void }} props
 */
export function PartShelves({ parts, chosen, possible, onToggle }) {
  const { textScale } = useTheme();
  const [text, setText] = useState('');
  const [open, setOpen] = useState(0);
  const shelves = useMemo(() => shelvesOf(parts), [parts]);
  const isNaming = text.trim() !== '';
  const shown = isNaming
    ? sortBy(partsNamed(parts, text), (part) => !possible.has(part))
    : shelves[open].parts;

  /** @param {Part} part */
  function toggle(part) {
    setText('');
    onToggle(part);
  }
  return (
    <View style={styles.shelves}>
      <SearchBox
        label="Find a part by name"
        hint="A part’s name, such as water"
        text={text}
        onChange={setText}
      />
      <ShapeGrid
        // Another name starts from the top again.
        key={text}
        testID="parts"
        groups={[{ cells: shown }]}
        cellWidth={NAMED_KEY_WIDTH * textScale}
        initialNumToRender={6}
        contentContainerStyle={styles.grid}
        renderCell={(part) => (
          <ShapeKey
            shape={part.shape}
            name={part.name}
            role="checkbox"
            aria-checked={chosen.includes(part)}
            isChosen={chosen.includes(part)}
            disabled={!possible.has(part) && !chosen.includes(part)}
            onPress={() => toggle(part)}
          />
        )}
        ListHeaderComponent={
          isNaming ? undefined : (
            <ShelfTabs shelves={shelves} open={open} possible={possible} onOpen={setOpen} />
          )
        }
        ListEmptyComponent={
          <AppText role="status" color="muted" style={styles.none}>
            No part has that name. Clear it to look by stroke count.
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shelves: { flex: 1, paddingTop: SPACE.xs },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  tab: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
  grid: { paddingBottom: SPACE.xs },
  none: { padding: SPACE.lg },
});
