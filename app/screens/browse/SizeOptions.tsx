import type { SizeSystem } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { SizeFinder } from '../../components/SizeFinder';
import { SizeLadder } from '../../components/SizeLadder';
import { sizeKeysOf, sizesOf, toggledSize } from '../../utils/choices';
import type { Browsing } from './useBrowsing';

/** The ladder starts open at `group`, or else where this parent shops. */
export function SizeOptions({ choices, change, results, savedSizes, group }: Browsing & { group?: SizeSystem }): ReactElement {
  const sizes = sizesOf(choices.size);
  return (
    <>
      <SizeLadder
        // Beside the grid it stays mounted, and should open at each child's group as they are chosen.
        key={choices.child}
        multiple
        firstOpen={group ?? (sizes[0] ?? savedSizes?.[0])?.size_system ?? 'toddler'}
        chosen={sizes}
        counts={results.counts?.size}
        onPick={size => change({ size: toggledSize(choices.size, size) })}
      />
      <SizeFinder onPick={size => change({ size: sizeKeysOf([...sizes, size]) })} />
    </>
  );
}
