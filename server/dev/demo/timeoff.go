package demo

func (l *loader) loadTimeOff() {}
