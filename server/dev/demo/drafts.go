package demo

func (l *loader) loadDrafts() {}
