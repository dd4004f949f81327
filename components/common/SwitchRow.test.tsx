import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { parseSettings } from '@/domain/settings/settings';
import { createPhone } from '@/test/fakes/phone';

import { AppFrame } from './AppFrame';
import { SwitchRow } from './SwitchRow';

it('toggles the switch when its title is pressed', async () => {
  const { services } = createPhone();
  const onChange = jest.fn();
  await render(
    <ServicesContext value={services}>
      <AppFrame settings={parseSettings({}, services.systemPreferences)}>
        <SwitchRow title="Dagesh" isOn={false} onChange={onChange} />
      </AppFrame>
    </ServicesContext>,
  );

  await fireEvent.press(screen.getByText('Dagesh', { includeHiddenElements: true }));

  expect(onChange).toHaveBeenCalledWith(true);
});
