@import '../preview/preview.css';

html,
body,
#root {
  display: block;
  height: auto;
  overflow: visible;
}
main {
  min-height: 100vh;
  font: 13px LimewaterSans-Regular;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding: 12px 20px;
}
a {
  color: inherit;
}
a[aria-current='true'] {
  font-family: LimewaterSans-SemiBold;
  text-decoration: none;
}
section {
  display: flex;
  flex-wrap: wrap;
  padding-bottom: 12px;
  background: inherit;
}
figure {
  box-sizing: border-box;
  margin: 0;
  padding: 0 20px;
}
figcaption {
  padding: 10px 0 4px;
}
