import { balanceColumns } from '../Ports/balanceColumns';

test('puts Network below a short list of ports, opposite Bluetooth and OSC', () => {
  expect(balanceColumns({ wiredPortCount: 1, hasEvents: true, hasStageTools: false })).toEqual({
    network: 'start',
    bluetooth: 'end',
  });
});

test('puts both cards beside a long list of ports', () => {
  expect(balanceColumns({ wiredPortCount: 8, hasEvents: false, hasStageTools: false })).toEqual({
    network: 'end',
    bluetooth: 'end',
  });
});

test('puts both cards opposite OSC, Remote and Soundcheck', () => {
  expect(balanceColumns({ wiredPortCount: 1, hasEvents: true, hasStageTools: true })).toEqual({
    network: 'start',
    bluetooth: 'start',
  });
});
