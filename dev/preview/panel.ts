/** The controls beside the phone frame. */
import { DEMO_LOGINS } from '../seed/logins';
import type { Control, PreviewDevice } from './device';

const phone = (document.querySelector('iframe') as HTMLIFrameElement).contentWindow as Window;
const getElement = (id: string) => document.getElementById(id) as HTMLElement;

function createControlField(device: PreviewDevice, control: Control): HTMLElement {
  const select = document.createElement('select');
  select.append(...control.options.map(option => new Option(option)));
  select.value = control.getValue();
  select.onchange = () => device.setControl(control.name, select.value);
  const label = document.createElement('label');
  label.append(control.label, select);
  return label;
}

function renderControls(): void {
  const device: PreviewDevice | undefined = phone.previewDevice;
  const fields = device?.controls.map(control => createControlField(device, control)) ?? [];
  getElement('controls').replaceChildren(...fields);
}

phone.frameElement?.addEventListener('load', renderControls);
renderControls();
getElement('restart').onclick = () => phone.location.reload();
getElement('logins').textContent = `Nutritionist: ${DEMO_LOGINS.nutritionistEmail}
Patient: ${DEMO_LOGINS.patientEmail}
Password: ${DEMO_LOGINS.password}`;
