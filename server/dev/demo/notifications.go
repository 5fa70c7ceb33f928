package demo

func (l *loader) loadNotifications() {}
