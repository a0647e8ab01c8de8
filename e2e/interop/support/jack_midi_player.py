#!/usr/bin/python3
"""Usage: jack_midi_player.py PORT. Play timed MIDI to a JACK port, accurate to one frame.

Each line on stdin is a time in milliseconds, then one message as hexadecimal bytes.
Playback starts at end of stdin, and the process exits after the last message.
"""
import collections
import sys
import threading

import jack

client = jack.Client("player", no_start_server=True)
output_port = client.midi_outports.register("out")
events = collections.deque()
for line in sys.stdin:
    time_ms, message = line.split(" ", 1)
    events.append((round(float(time_ms) * client.samplerate / 1000), bytes.fromhex(message)))
is_connected = threading.Event()
is_finished = threading.Event()
start_frame = None


@client.set_process_callback
def process_cycle(frame_count):
    global start_frame
    output_port.clear_buffer()
    if not is_connected.is_set():
        return
    if not events:
        is_finished.set()
        return
    if start_frame is None:
        start_frame = events[0][0] - client.samplerate // 2
    while events and events[0][0] < start_frame + frame_count:
        frame, message = events.popleft()
        output_port.write_midi_event(frame - start_frame, message)
    start_frame += frame_count


with client:
    client.connect(output_port, sys.argv[1])
    is_connected.set()
    is_finished.wait()
