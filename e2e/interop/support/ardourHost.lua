-- Usage: ardour7-lua ardourHost.lua create SESSION_DIRECTORY SETUP_CHUNK TRACK_NAME...
--        ardour7-lua ardourHost.lua serve SESSION_DIRECTORY
-- "create" saves a session using the Dummy backend. "serve" loads it using the JACK backend,
-- then evaluates one Lua chunk per stdin line and writes "RESULT <json>".
local function encode_json (value)
  if type (value) == "table" then
    local parts = {}
    if #value > 0 or next (value) == nil then
      for _, item in ipairs (value) do parts[#parts + 1] = encode_json (item) end
      return "[" .. table.concat (parts, ",") .. "]"
    end
    for key, item in pairs (value) do parts[#parts + 1] = '"' .. key .. '":' .. encode_json (item) end
    table.sort (parts)
    return "{" .. table.concat (parts, ",") .. "}"
  elseif type (value) == "string" then
    return '"' .. value:gsub ('[\0-\31"\\]', function (character) return ("\\u%04x"):format (character:byte ()) end) .. '"'
  elseif value == nil or value ~= value or value == math.huge or value == -math.huge then
    return "null"
  end
  return tostring (value)
end

local function write_result (value)
  io.stdout:write ("RESULT " .. encode_json (value) .. "\n")
  io.stdout:flush ()
end

local function convert_to_decibels (coefficient) return 20 * math.log (coefficient, 10) end

function get_route (index) return Session:get_remote_nth_route (index) end

function add_sine_generator (index, level_db)
  local processor = ARDOUR.LuaAPI.new_luaproc (Session, "SinGen")
  assert (not processor:isnil (), "Lua DSP plugin SinGen not found")
  get_route (index):add_processor_by_index (processor, 0, nil, true)
  ARDOUR.LuaAPI.set_processor_param (processor, 1, level_db)
end

function add_send (index, bus_name)
  local bus = Session:new_audio_route (2, 2, nil, 1, bus_name, ARDOUR.PresentationInfo.Flag.AudioBus, ARDOUR.PresentationInfo.max_order):front ()
  local route = get_route (index)
  Session:add_internal_send (bus, route:main_outs (), route)
end

function get_send_gain (index) return get_route (index):send_level_controllable (0):get_value () end

function set_gain_decibels (route, gain_db)
  route:gain_control ():set_value (10 ^ (gain_db / 20), PBD.GroupControlDisposition.NoGroup)
end

function set_mute (route, is_muted)
  route:mute_control ():set_value (is_muted and 1 or 0, PBD.GroupControlDisposition.NoGroup)
end

local function get_route_state (route)
  local state = {
    name = route:name (),
    gain = route:gain_control ():get_value (),
    gainDb = convert_to_decibels (route:gain_control ():get_value ()),
    isMuted = route:mute_control ():get_value () > 0,
    isSoloed = route:solo_control ():get_value () > 0,
    isSelected = route:is_selected (),
  }
  if not route:pan_azimuth_control ():isnil () then state.pan = route:pan_azimuth_control ():get_value () end
  if not route:rec_enable_control ():isnil () then state.isArmed = route:rec_enable_control ():get_value () > 0 end
  return state
end

function get_state ()
  local routes = {}
  while not get_route (#routes):isnil () do routes[#routes + 1] = get_route_state (get_route (#routes)) end
  local sample = Session:transport_sample ()
  local bbt = Temporal.TempoMap.read ():bbt_at (Temporal.timepos_t (sample))
  return {
    routes = routes,
    master = get_route_state (Session:master_out ()),
    transport = {
      isRolling = Session:transport_rolling (),
      bbt = { bars = bbt.bars, beats = bbt.beats, ticks = bbt.ticks },
    },
  }
end

-- Ardour 7.3 calls the JACK server from several threads without a lock while it adds tracks,
-- which corrupts the request socket. Routes and processors are therefore added without JACK.
if arg[1] == "create" then
  assert (create_session (arg[2], "peer", 48000), "create_session failed for directory " .. arg[2])
  for index = 4, #arg do
    Session:new_audio_track (1, 2, nil, 1, arg[index], ARDOUR.PresentationInfo.max_order, ARDOUR.TrackMode.Normal, true)
  end
  assert (load (arg[3])) ()
  sleep (0.3) -- The auto-connect thread connects the new tracks asynchronously.
  Session:save_state ("", false, false, false, false, false)
  return
end

assert (not AudioEngine:set_backend ("JACK", "ardour", ""):isnil (), "JACK backend unavailable")
assert (load_session (arg[2], "peer"), "load_session failed for directory " .. arg[2])
write_result ("ready")
for line in io.stdin:lines () do
  local chunk, syntax_error = load (line)
  local succeeded, result = false, syntax_error
  if chunk then succeeded, result = pcall (chunk) end
  if succeeded then write_result (result) else write_result ({ error = tostring (result) }) end
end
