@import '@fontsource/barlow-condensed/700.css';
@import '@fontsource/barlow-condensed/800-italic.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/inter/700.css';

@import './base.css';
@import './controls.css';
@import './badges.css';
@import './cards.css';
@import './states.css';
@import './table.css';
@import './layout.css';
@import './narrowLayout.css';
@import './wideLayout.css';
@import './splits.css';
@import './print.css';
