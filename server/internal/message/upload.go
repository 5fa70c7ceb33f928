package message

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"path"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/apperror"
)

const (
	// sniffLengthBytes is all that http.DetectContentType reads.
	sniffLengthBytes = 512
	// maxBaseNameLength keeps a name of 4-byte characters under the 255-byte limit of a phone's file system.
	maxBaseNameLength = 60
	defaultBaseName   = "attachment"
)

// extensionsByContentType lists the accepted types. The first extension of each is its default.
var extensionsByContentType = map[string][]string{
	"application/pdf": {".pdf"},
	"image/png":       {".png"},
	"image/jpeg":      {".jpg", ".jpeg"},
}

// Upload is a received file that is not stored yet.
type Upload struct {
	// ID is the optional client-generated id.
	ID        *uuid.UUID
	FileName  string
	SizeBytes int64
	// Content is read only to detect the type.
	Content io.Reader
	// Save writes the whole file to filePath, and creates its directory.
	Save func(filePath string) error
}

// saveDurably returns once the file is on disk, so that a power failure cannot empty an acknowledged upload.
func (u Upload) saveDurably(filePath string) error {
	if err := u.Save(filePath); err != nil {
		return err
	}
	file, err := os.OpenFile(filePath, os.O_WRONLY, 0)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

func detectContentType(content io.Reader) (string, error) {
	prefix, err := io.ReadAll(io.LimitReader(content, sniffLengthBytes))
	if err != nil {
		return "", fmt.Errorf("read upload: %w", err)
	}
	contentType := http.DetectContentType(prefix)
	if !lo.HasKey(extensionsByContentType, contentType) {
		return "", apperror.Invalid("unsupported_attachment", "file content is %s, expected PDF, PNG or JPEG", contentType)
	}
	return contentType, nil
}

// normalizeFileName drops the directory and invisible characters of fileName, and makes its extension
// agree with contentType, because phones and desktops choose the app that opens a file by its extension.
func normalizeFileName(fileName, contentType string) string {
	fileName = fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	fileName = strings.TrimSpace(string(lo.Filter([]rune(fileName), func(character rune, _ int) bool { return unicode.IsGraphic(character) })))

	extension := path.Ext(fileName)
	if extensions := extensionsByContentType[contentType]; !slices.Contains(extensions, strings.ToLower(extension)) {
		extension = extensions[0]
	}
	baseName := lo.Substring(strings.TrimSuffix(fileName, extension), 0, maxBaseNameLength)
	return lo.CoalesceOrEmpty(baseName, defaultBaseName) + extension
}
