@font-face {
  font-family: Poppins-Regular;
  src: url(../../assets/fonts/Poppins-Regular.ttf);
}
@font-face {
  font-family: Poppins-Medium;
  src: url(../../assets/fonts/Poppins-Medium.ttf);
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url(../../assets/fonts/Poppins-SemiBold.ttf);
}
@font-face {
  font-family: Nunito-Regular;
  src: url(../../assets/fonts/Nunito-Regular.ttf);
}
@font-face {
  font-family: Nunito-SemiBold;
  src: url(../../assets/fonts/Nunito-SemiBold.ttf);
}
/* A phone draws Devanagari inside Nunito text with a system font, which a computer may lack. */
@font-face {
  font-family: Nunito-Regular;
  src: url(../../assets/fonts/Poppins-Regular.ttf);
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: Nunito-SemiBold;
  src: url(../../assets/fonts/Poppins-Medium.ttf);
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

:root {
  color-scheme: light dark;
}
body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#dfe6ec, #141c24);
}
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
}
/* A covered screen keeps its layout, as on a phone. With display: none, a list would measure its rows as 0 high. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}
#phone iframe {
  flex: 1;
  border: 0;
}

#panel {
  position: fixed;
  z-index: 100000;
  top: 0;
  right: 0;
  font:
    15px/1.4 Nunito-Regular,
    sans-serif;
}
#panel[open] {
  box-sizing: border-box;
  width: 300px;
  height: 100dvh;
  padding: 8px 20px;
  overflow: auto;
  background: light-dark(#fff, #0d1b2a);
  box-shadow: 0 0 24px #0005;
}
#panel summary {
  position: fixed;
  top: 72px;
  right: 0;
  display: block;
  width: 14px;
  border-radius: 8px 0 0 8px;
  background: #003149;
  color: #fff;
  line-height: 56px;
  text-align: center;
  cursor: pointer;
}
#panel summary::after {
  content: '‹';
}
#panel[open] summary {
  right: 300px;
}
#panel[open] summary::after {
  content: '›';
}
#panel :is(h1, h2) {
  margin: 16px 0 4px;
  font: 16px Poppins-SemiBold;
}
#panel h1 {
  font-size: 20px;
}
#panel :is(ul, p) {
  margin: 0;
  padding: 0;
  list-style: none;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 0;
  font: 15px Poppins-Medium;
  cursor: pointer;
}
#panel input {
  width: 20px;
  height: 20px;
  margin: 0;
}
#panel li {
  padding: 6px 0;
  border-bottom: 1px solid #8884;
}
#panel :is(strong, code) {
  font: 14px Poppins-SemiBold;
  color: light-dark(#006ec2, #579dff);
  user-select: all;
}
#messages:empty::after {
  content: 'Codes appear here when the server sends them.';
}

.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
}
.wide #phone {
  flex: none;
  width: 360px;
  height: min(740px, 94dvh);
  overflow: hidden;
  border: 8px solid #1b2530;
  border-radius: 28px;
}
.wide #panel[open] {
  position: static;
  width: 380px;
  height: min(756px, 96dvh);
  border-radius: 16px;
  box-shadow: none;
}
.wide #panel summary {
  display: none;
}
