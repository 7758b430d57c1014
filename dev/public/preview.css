html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: DMSans-Regular, sans-serif;
}
#root {
  display: flex;
}

/* A phone draws neither scroll bars nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}
input:not(.control),
textarea {
  outline: none;
}

.control {
  box-sizing: border-box;
  min-height: 38px;
  padding: 0 12px;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: #fff;
  color: #0f172a;
  font: 14px DMSans-Medium;
}
button.control {
  cursor: pointer;
}
button.control:hover {
  background: #eff6ff;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions > * {
  flex: 1;
  white-space: nowrap;
}

.desktop-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #cbd5e1;
}
.desktop-layout iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: solid #0f172a;
  border-width: 20px 8px 8px;
  border-radius: 32px;
  background: #f8fafc;
  box-shadow: 0 24px 60px #0f172a40;
}
.panel {
  box-sizing: border-box;
  width: 330px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
  color: #0f172a;
  font-size: 14px;
}
.panel h1,
.system-dialog h2 {
  margin: 0;
  font: 20px DMSans-Bold;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-top: 18px;
}
.panel h2 {
  margin: 0;
  color: #475569;
  font: 12px DMSans-Bold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel label {
  display: grid;
  grid-template-columns: 1fr 170px;
  align-items: center;
}
.panel p {
  margin: 4px 0 0;
  color: #475569;
}

.banner {
  position: fixed;
  z-index: 10000;
  top: 8px;
  right: 8px;
  left: 8px;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #1e293b;
  box-shadow: 0 8px 24px #0006;
  color: #f8fafc;
  font: 14px/20px DMSans-Regular;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
  animation: banner-enter 240ms ease-out;
}
.banner small {
  color: #cbd5e1;
  font-size: 12px;
}
.banner span {
  font-family: DMSans-Bold;
}
@keyframes banner-enter {
  from {
    transform: translateY(-120%);
  }
}

.system-dialog {
  box-sizing: border-box;
  width: 320px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color: #0f172a;
}
.system-dialog::backdrop {
  background: #0008;
}
.system-dialog form {
  display: grid;
  grid-template-columns: 100%;
  gap: 14px;
}
.gallery {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.gallery button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  object-fit: cover;
}

.fill {
  overflow: clip;
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  user-select: none;
}
.draggable {
  cursor: grab;
  touch-action: none;
}
.map-marker {
  position: absolute;
  display: grid;
  place-items: center;
  border-radius: 50%;
  transform: translate(-50%, -50%);
  pointer-events: none;
}
.map-marker.gliding {
  transition:
    left 1s linear,
    top 1s linear;
}

/* Generated content keeps the names out of the page's text, as on a real map. */
.map-label {
  position: absolute;
  transform: translate(-50%, 28px);
  font: 12px DMSans-SemiBold;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.map-label::after {
  content: attr(data-name);
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, no descendant of a view with pointerEvents "none" takes touches, such as the toast. */
[role='alert'] > [tabindex] {
  pointer-events: none !important;
}
