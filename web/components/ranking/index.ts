export { DataAge } from './DataAge';
export { RankingPanel } from './RankingPanel';
export { SearchField } from './SearchField';
export { UnitsSwitch } from './UnitsSwitch';
