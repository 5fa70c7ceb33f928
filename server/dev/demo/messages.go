package demo

func (l *loader) loadMessages() {}
