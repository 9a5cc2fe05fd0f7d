@import './fonts.css';
@import './controls.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  min-height: 100vh;
  padding: 20px;
  place-items: center;
  background: var(--background);
  color: var(--text);
  font:
    400 20px/1.35 Lexend,
    sans-serif;
}

.card {
  display: flex;
  flex-wrap: wrap;
  overflow: hidden;
  width: min(100%, 1040px);
  min-height: 600px;
  border: 1px solid var(--divider);
  border-radius: 32px;
  background: var(--surface);
}

aside {
  display: flex;
  flex: 1 1 380px;
  flex-direction: column;
  gap: 28px;
  padding: 36px 40px 120px;
  color: var(--onHero);
  /* Two hills and the sun. */
  background:
    radial-gradient(
      ellipse 75% 130px at 15% calc(100% + 50px),
      var(--heroButtonText) 99.5%,
      transparent
    ),
    radial-gradient(
      ellipse 80% 150px at 90% calc(100% + 50px),
      var(--heroTrack) 99.5%,
      transparent
    ),
    radial-gradient(
      circle 34px at 76% calc(100% - 104px),
      var(--accent) 97%,
      transparent
    ),
    var(--hero);
}

header {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-left: -8px;
  font-size: 24px;
  font-weight: 700;
}

header img {
  width: 56px;
}

h2 {
  font-size: 36px;
  line-height: 1.15;
}

ol {
  display: grid;
  gap: 18px;
  padding: 0;
  counter-reset: step;
}

li {
  display: flex;
  align-items: baseline;
  gap: 14px;
  counter-increment: step;
}

li::before {
  flex: 0 0 36px;
  border-radius: 50%;
  background: var(--onHero);
  color: var(--heroButtonText);
  content: counter(step);
  font-weight: 700;
  line-height: 36px;
  text-align: center;
}

main {
  display: flex;
  flex: 1 1 460px;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 18px;
  padding: 32px 40px;
  text-align: center;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 30px;
  line-height: 1.2;
}

p {
  color: var(--secondaryText);
}

.picture {
  width: 148px;
  padding: 28px;
  overflow: visible;
  border-radius: 50%;
  background: var(--tint);
}

.alert {
  width: 100%;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--error);
  color: var(--onError);
  font-size: 18px;
}

.alert:empty {
  display: none;
}
