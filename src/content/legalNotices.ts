export interface LegalNotice {
  title: string;
  paragraphs: readonly string[];
}

export const PRIVACY_NOTICE: LegalNotice = {
  title: 'Privacy',
  paragraphs: [
    'Faderloom collects no data. It has no account, no analytics, no advertising and no crash reporting, and it contacts no server of ours.',
    'Your controllers, presets, notes and settings are stored on this device. They leave it only when you share or save them, or in your device’s own backup.',
    'MIDI and OSC messages go only to the ports and addresses that you choose. To find sessions and be found, Faderloom can announce a session name on your local network or over Bluetooth.',
    'Purchases are handled by the App Store or Google Play. Faderloom learns which unlocks you own, and never sees your payment details. Videos and tutorials open in your browser, under their publishers’ policies.',
  ],
};

export const TRADEMARK_NOTICE: LegalNotice = {
  title: 'Trademarks',
  paragraphs: [
    'Faderloom is an independent product. It is not made, endorsed or supported by the makers of the products that it works with, and names them only to say what it is compatible with.',
    'Mackie Control, Launchpad, Novation, Ableton Live, Logic Pro, Cubase, Nuendo, REAPER, Ardour, Cakewalk, LUNA, Studio One, Digital Performer, Reason, VEGAS, Waveform, Bitwig, FL Studio, Audition, Premiere, DaVinci Resolve, TouchOSC, Mac, iPad, iPhone, Android, Windows, YouTube and Bluetooth are trademarks of their respective owners.',
  ],
};
