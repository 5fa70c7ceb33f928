package demo

import "strings"

// rosterEntry is one invented member.
type rosterEntry struct {
	name, unit, position, crew string
}

// stationRoster works 24/48 from 07:00: crew A today, B tomorrow and C the day after. Captains are supervisors.
var stationRoster = []rosterEntry{
	{"Omar Reyes", "Station 1", "Captain", "A"},
	{"Priya Lund", "Station 1", "Engineer", "A"},
	{"Dana Whitlock", "Station 1", "Paramedic", "A"},
	{"Marcus Hale", "Station 1", "Firefighter", "A"},
	{"Elena Vasquez", "Station 2", "Captain", "A"},
	{"Tom Brandt", "Station 2", "Engineer", "A"},
	{"Nia Coleman", "Station 2", "Paramedic", "A"},
	{"Felix Aldana", "Station 2", "Firefighter", "A"},
	{"Jo Kimura", "Station 3", "Captain", "A"},
	{"Andre Bell", "Station 3", "Engineer", "A"},
	{"Ruth Abara", "Station 3", "Paramedic", "A"},
	{"Cole Sutter", "Station 3", "Firefighter", "A"},
	{"Victor Amadi", "Station 1", "Captain", "B"},
	{"Hana Novak", "Station 1", "Engineer", "B"},
	{"Luis Ferrer", "Station 1", "Paramedic", "B"},
	{"Beth Calloway", "Station 1", "Firefighter", "B"},
	{"Ingrid Solberg", "Station 2", "Captain", "B"},
	{"Ray Dupree", "Station 2", "Engineer", "B"},
	{"Maya Singh", "Station 2", "Paramedic", "B"},
	{"Owen Tate", "Station 2", "Firefighter", "B"},
	{"Carl Whitaker", "Station 3", "Captain", "B"},
	{"Lena Ortiz", "Station 3", "Engineer", "B"},
	{"Devon Price", "Station 3", "Paramedic", "B"},
	{"Amy Zhou", "Station 3", "Firefighter", "B"},
	{"Frank Delgado", "Station 1", "Captain", "C"},
	{"Tess Moran", "Station 1", "Engineer", "C"},
	{"Isaac Weller", "Station 1", "Paramedic", "C"},
	{"Rosa Medina", "Station 1", "Firefighter", "C"},
	{"Nora Quinn", "Station 2", "Captain", "C"},
	{"Hugo Lind", "Station 2", "Engineer", "C"},
	{"Theo Marsh", "Station 2", "Paramedic", "C"},
	{"Kim Sato", "Station 2", "Firefighter", "C"},
	{"Walt Jensen", "Station 3", "Captain", "C"},
	{"Aisha Karim", "Station 3", "Engineer", "C"},
	{"Gabe Ruiz", "Station 3", "Paramedic", "C"},
	{"Erin Doyle", "Station 3", "Firefighter", "C"},
}

// dispatchRoster works 12-hour Pitman shifts: crews A and B days, C and D nights.
var dispatchRoster = []rosterEntry{
	{"Paula Nash", "Dispatch", "Dispatcher", "A"},
	{"Ben Osei", "Dispatch", "Dispatcher", "A"},
	{"Carmen Soto", "Dispatch", "Dispatcher", "B"},
	{"Will Harmon", "Dispatch", "Dispatcher", "B"},
	{"June Park", "Dispatch", "Dispatcher", "C"},
	{"Eli Warner", "Dispatch", "Dispatcher", "C"},
	{"Tanya Brooks", "Dispatch", "Dispatcher", "D"},
	{"Max Feld", "Dispatch", "Dispatcher", "D"},
}

// The schedule covers these offsets in days from today.
const (
	firstDayOffset = -30
	lastDayOffset  = 69
)

func buildEmail(name string) string {
	return strings.ToLower(strings.ReplaceAll(name, " ", ".")) + "@example.org"
}
