import type { AlertWidth, Condition, ShoeType } from '@outgrown/rules/listing';
import type { Rung, Size, SizeSystem } from '@outgrown/rules/sizes';
import { t } from 'i18next';

export const groupName = (system: SizeSystem): string => t(`pair:group.${system}`);
export const groupAge = (system: SizeSystem): string => t(`pair:age.${system}`);
export const widthName = (width: AlertWidth): string => t(`pair:width.${width}`);
export const conditionName = (condition: Condition): string => t(`pair:condition.${condition}`);
export const conditionMeaning = (condition: Condition): string => t(`pair:conditionMeaning.${condition}`);
export const shoeTypeName = (type: ShoeType): string => t(`pair:shoeType.${type}`);
export const pairCount = (count: number): string => t('pair:pairs', { count });

/** "Little kid 11". */
export const sizeLabel = (size: Size): string => t('pair:sizeLabel', { group: groupName(size.size_system), value: size.size_value });

/** "little kid 11", for the middle of a sentence. */
export const sizePhrase = (size: Size): string => sizeLabel(size).toLowerCase();

/** "Little kid 11", or "Little kid 11 · Wide". Regular width goes without saying. */
export const fitLabel = (pair: Size & { width?: AlertWidth }): string =>
  pair.width === 'wide' ? t('pair:withWidth', { size: sizeLabel(pair), width: widthName('wide') }) : sizeLabel(pair);

/** "little kid 11 wide", for the middle of a sentence. */
export const fitPhrase = (pair: Size & { width?: AlertWidth }): string =>
  pair.width === 'wide' ? t('pair:widePhrase', { size: sizePhrase(pair) }) : sizePhrase(pair);

/** "Little kid 11 · Wide · Nike": the line under a pair's title in a row. */
export const pairDetail = (pair: Size & { width: AlertWidth; brand: string }): string => [fitLabel(pair), pair.brand].join(' · ');

/** Two lines: the EU and UK sizes, then the foot's length. */
export const equivalents = ({ eu, uk, cm, inches }: Rung): string => t('pair:equivalents', { eu, uk, cm, inches: inches.toFixed(1) });
