import { sizeKey, type SizeSystem } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { SizeFinder } from '../../components/SizeFinder';
import { SizeLadder } from '../../components/SizeLadder';
import { sizeKeysOf, sizesOf, toggledSize } from '../../utils/choices';
import type { Browsing } from './useBrowsing';

export function SizeOptions({ choices, change, results, firstOpen }: Browsing & { firstOpen?: SizeSystem }): ReactElement {
  const sizes = sizesOf(choices.size);
  return (
    <>
      <SizeLadder
        multiple
        firstOpen={firstOpen}
        chosen={sizes.map(sizeKey)}
        counts={results.counts?.size}
        onPick={size => change({ size: toggledSize(choices.size, size) })}
      />
      <SizeFinder onPick={size => change({ size: sizeKeysOf([...sizes, size]) })} />
    </>
  );
}
